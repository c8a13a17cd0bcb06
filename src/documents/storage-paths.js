/** Records hold paths relative to the document directory, because the iOS container moves between launches. */
export function createStoragePaths({ fileSystem, userId }) {
  const resolvePath = relativePath =>
    `${fileSystem.documentDirectory}/${relativePath}`;
  const getRelativeDirectory = id => `users/${userId}/documents/${id}`;
  const getCacheDirectory = name =>
    `${fileSystem.cacheDirectory}/users/${userId}/${name}`;
  return {
    resolvePath,
    getDocumentDirectory: id => resolvePath(getRelativeDirectory(id)),
    getRelativePath: (id, fileName) =>
      `${getRelativeDirectory(id)}/${fileName}`,
    temporaryDirectory: resolvePath(`users/${userId}/temporary`),
    getCacheDirectory,
    exportDirectory: getCacheDirectory('exports'),
  };
}
