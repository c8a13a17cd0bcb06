import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StatusLine } from '../status/StatusLine.js';

export function FieldError({ message }) {
  return message ? (
    <StatusLine role="alert" icon={CircleAlert} color="danger" text={message} />
  ) : null;
}
