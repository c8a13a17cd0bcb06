import { existsSync, statSync, truncateSync } from 'node:fs';

export const FAULT_KINDS = [
  'error',
  'disk full',
  'short write',
  'process killed',
];

// The index of the argument that names the written file.
const OUTPUT_ARGUMENT_INDICES = { writeFile: 0, appendFile: 0, copyFile: 1 };
const ALLOCATING_OPERATIONS = [
  'makeDirectory',
  'setItem',
  ...Object.keys(OUTPUT_ARGUMENT_INDICES),
];

/** Runs a writing operation so that only half of its bytes arrive. */
async function writePartially(name, operation, args) {
  const path = args[OUTPUT_ARGUMENT_INDICES[name]];
  const keptSize =
    name === 'appendFile' && existsSync(path) ? statSync(path).size : 0;
  await operation(...args);
  truncateSync(path, Math.floor((keptSize + statSync(path).size) / 2));
}

/**
 * Wraps the file system and the key-value store of `services`. After
 * `injectFault(kind, operationIndex)`, the operation with that index meets the fault:
 * - 'error': it rejects, and later operations work.
 * - 'disk full': it and all later operations reject if they need space.
 * - 'short write': if it writes a file, half of the bytes arrive and it resolves.
 * - 'process killed': half of its bytes arrive, and no later operation has any effect.
 */
export function createFaultInjector(services) {
  let fault = null;
  let operationCount = 0;

  async function runOperation(name, operation, args) {
    const distance = operationCount++ - fault?.operationIndex;
    const isAffected = {
      error: distance === 0,
      'disk full': distance >= 0 && ALLOCATING_OPERATIONS.includes(name),
      'short write': distance === 0 && name in OUTPUT_ARGUMENT_INDICES,
      'process killed': distance >= 0,
    }[fault?.kind];
    if (!isAffected) return operation(...args);
    const { kind } = fault;
    if (distance === 0 && name in OUTPUT_ARGUMENT_INDICES) {
      await writePartially(name, operation, args);
    }
    if (kind === 'short write') return undefined;
    throw new Error(`injected fault "${kind}" in ${name}`);
  }

  const wrapService = service =>
    Object.fromEntries(
      Object.entries(service).map(([name, member]) => [
        name,
        typeof member === 'function'
          ? (...args) => runOperation(name, member, args)
          : member,
      ]),
    );

  return {
    services: {
      ...services,
      fileSystem: wrapService(services.fileSystem),
      keyValueStore: wrapService(services.keyValueStore),
    },
    injectFault(kind, operationIndex = 0) {
      fault = { kind, operationIndex };
      operationCount = 0;
    },
    clearFault() {
      fault = null;
    },
    wasFaultReached: () => operationCount > fault.operationIndex,
  };
}
