import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { Menu } from '../ui/overlays/Menu.js';

/** `onOpenDialog` receives `{ type: 'rename' | 'export' | 'delete', record }`. */
export function DocumentMenu({ record, anchor, onOpenDialog, onClose }) {
  const navigation = useNavigation();
  const { id: documentId, checkSetId } = record;
  const items = [
    {
      label: 'Rename',
      icon: Pencil,
      onPress: () => onOpenDialog({ type: 'rename', record }),
    },
    {
      label: 'Export',
      icon: Share,
      onPress: () => onOpenDialog({ type: 'export', record }),
    },
    checkSetId
      ? {
          label: 'Show check set',
          icon: Send,
          onPress: () => navigation.navigate('CheckSets', { checkSetId }),
        }
      : {
          label: 'New check set',
          icon: Send,
          onPress: () => navigation.navigate('NewCheckSet', { documentId }),
        },
    {
      label: 'Delete',
      icon: Trash,
      isDestructive: true,
      onPress: () => onOpenDialog({ type: 'delete', record }),
    },
  ];

  return <Menu anchor={anchor} items={items} onClose={onClose} />;
}
