import { CodedError } from '../../core/coded-error.js';

export function assertIntactImage(condition, message) {
  if (!condition) throw new CodedError('DAMAGED_IMAGE', message);
}

export function assertImageLimit(name, value, limit) {
  if (value > limit)
    throw new CodedError(
      'IMAGE_TOO_LARGE',
      `${name} ${value} exceeds ${limit}`,
    );
}
