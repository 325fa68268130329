import { useEffect, useState } from 'react';

import { createAppStore } from '../store/createAppStore';
import { AppContext } from './AppContext';

export default function AppProvider({ services, children }) {
  const [value] = useState(() => ({ services, store: createAppStore(services) }));

  useEffect(() => {
    const { launchApp, handleForeground } = value.store.getState();
    launchApp();
    return value.services.subscribeToForeground(handleForeground);
  }, [value]);

  return <AppContext value={value}>{children}</AppContext>;
}
