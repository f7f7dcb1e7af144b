import NameForm from './NameForm';
import Sheet from './Sheet';

/** Asks for a name, passes it to `onSubmit` and closes. The other props are NameForm's. */
export default function NameSheet({ isVisible, title, onSubmit, onClose, ...formProps }) {
  function submitName(name) {
    onClose();
    onSubmit(name);
  }

  return (
    <Sheet isVisible={isVisible} title={title} onClose={onClose}>
      <NameForm onSubmit={submitName} {...formProps} />
    </Sheet>
  );
}
