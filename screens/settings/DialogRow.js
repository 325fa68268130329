import { useState } from 'react';

import ListRow from '../../components/ListRow';

/** A ListRow that opens the dialog returned by `renderDialog(closeDialog)`. */
export default function DialogRow({ renderDialog, ...rowProps }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow {...rowProps} onPress={() => setIsOpen(true)} />
      {isOpen && renderDialog(() => setIsOpen(false))}
    </>
  );
}
