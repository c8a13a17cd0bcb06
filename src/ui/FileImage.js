import { Image } from 'react-native';
import { useServices } from './services-context.js';

/** Shows the image file at the absolute `path`. */
export function FileImage({ path, resizeMode = 'contain', ...imageProps }) {
  const { fileSystem } = useServices();
  return (
    <Image
      source={{ uri: fileSystem.getFileUri(path) }}
      resizeMode={resizeMode}
      {...imageProps}
    />
  );
}
