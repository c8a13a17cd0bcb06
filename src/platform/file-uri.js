const FILE_SCHEME = 'file://';

export const isFileUri = uri => uri.startsWith(FILE_SCHEME);

export const convertPathToUri = path =>
  FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');

export const convertUriToPath = uri =>
  decodeURIComponent(uri.slice(FILE_SCHEME.length));
