import { useProfile } from '../context/AppContext';
import Dialog from './Dialog';
import InstantForm from './InstantForm';

/** Asks for the instant of a store edit. It stays open only to show a validation error. */
export default function EditInstantDialog({
  icon,
  title,
  body,
  onSubmit,
  onSaved,
  onClose,
  ...formProps
}) {
  const { timeZone } = useProfile();

  async function submitEdit(instant) {
    const result = await onSubmit(instant);
    if (!result.error) onClose();
    if (result.isSaved) onSaved?.();
    return result;
  }

  return (
    <Dialog icon={icon} title={title} body={body} onClose={onClose}>
      <InstantForm {...formProps} timeZone={timeZone} onSubmit={submitEdit} />
    </Dialog>
  );
}
