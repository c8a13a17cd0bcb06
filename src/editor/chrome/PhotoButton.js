import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { preparePhoto } from '../../markups/photos/prepare-photo.js';
import { Menu } from '../../ui/overlays/Menu.js';
import { showToast } from '../../ui/overlays/toast.js';
import { useMenu } from '../../ui/overlays/use-menu.js';
import { useServices } from '../../ui/services-context.js';
import { colors } from '../../ui/theme.js';
import { useEditor } from '../editor-context.js';
import { ToolButton } from './ToolButton.js';

const ERROR_MESSAGES = {
  CAMERA_UNAVAILABLE:
    'The camera is not available. Choose a photo from the library.',
  PERMISSION_DENIED:
    "Allow Storypole to use the camera and photos in this device's settings.",
  UNSUPPORTED_IMAGE: 'That picture is not a JPEG or PNG. Choose another one.',
  DAMAGED_IMAGE: 'That picture is damaged. Choose another one.',
  IMAGE_TOO_LARGE: 'That picture is too large. Choose a smaller one.',
};
const DEFAULT_ERROR_MESSAGE = "Couldn't add the photo. Try again.";

export function PhotoButton() {
  const editor = useEditor();
  const { imagePicker, crypto } = useServices();
  const menu = useMenu();
  const [isLoading, setIsLoading] = useState(false);

  async function pickPhoto(source) {
    setIsLoading(true);
    try {
      const bytes = await imagePicker.pickImage({ source });
      if (bytes) {
        editor.selectPhoto(await preparePhoto(bytes, { crypto }));
      }
    } catch (error) {
      showToast(ERROR_MESSAGES[error.code] ?? DEFAULT_ERROR_MESSAGE, {
        tone: 'danger',
      });
    } finally {
      setIsLoading(false);
    }
  }

  const items = [
    { label: 'Take photo', icon: Camera, onPress: () => pickPhoto('camera') },
    {
      label: 'Choose from library',
      icon: Images,
      onPress: () => pickPhoto('library'),
    },
  ];
  return (
    <>
      <ToolButton
        ref={menu.anchorRef}
        toolId="photo"
        aria-busy={isLoading}
        onOpenChooser={menu.openMenu}
      >
        {isLoading ? <ActivityIndicator color={colors.accent} /> : null}
      </ToolButton>
      <Menu anchor={menu.anchor} items={items} onClose={menu.closeMenu} />
    </>
  );
}
