import File from 'lucide-react-native/icons/file';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import Layers from 'lucide-react-native/icons/layers';

const CLEAN_DESCRIPTION =
  'The original file. Leaves out your marks and field dimensions.';
const ORIGINAL_MARKUPS_NOTE = ' Markups that came with the original remain.';

/** Returns the export choices for a document record, the safest for the shop first. */
export function listExportModes({ hasOriginalMarkups }) {
  return [
    {
      mode: 'flattened',
      title: 'Flattened',
      icon: Layers,
      description:
        'Marks are burned into the sheets. Best for printing and for the shop.',
    },
    {
      mode: 'editable',
      title: 'Editable',
      icon: FilePenLine,
      description: 'Marks stay live, for Bluebeam Revu, Acrobat and Storypole.',
    },
    {
      mode: 'clean',
      title: 'Clean',
      icon: File,
      description:
        CLEAN_DESCRIPTION + (hasOriginalMarkups ? ORIGINAL_MARKUPS_NOTE : ''),
    },
  ];
}
