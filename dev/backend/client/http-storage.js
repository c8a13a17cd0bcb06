import { CodedError } from '../../../src/core/coded-error.js';

/** Returns a MediaStore `storage` that reaches the dev media directory through the server at `baseUrl`. */
export function createHttpStorage(baseUrl) {
  async function requestJson(path, options) {
    const url = `${baseUrl}/${path}`;
    try {
      const response = await fetch(url, options);
      if (!response.ok) {
        throw new Error(`status ${response.status}`);
      }
      return await response.json();
    } catch (error) {
      throw new CodedError('UNAVAILABLE', `${url} failed: ${error.message}`);
    }
  }

  return {
    readPart: (key, partName) => requestJson(`${key}/${partName}`),
    writePart: (key, partName, data) =>
      requestJson(`${key}/${partName}`, {
        method: 'PUT',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(data),
      }),
    countParts: key => requestJson(key),
  };
}
