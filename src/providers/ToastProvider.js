import {createContext, useContext, useEffect, useMemo, useState} from 'react';
import {AccessibilityInfo} from 'react-native';
import Toast from '@components/feedback/Toast';

const DURATIONS_MS = {success: 3000, info: 4000, error: 6000};

const ToastContext = createContext(null);

/**
 * The returned object is stable. A new toast replaces the visible one.
 *
 * @returns {Record<'showSuccess' | 'showInfo' | 'showError', (message: string) => void>}
 */
export const useToast = () => useContext(ToastContext);

/** @param {{children: import('react').ReactNode}} props */
const ToastProvider = ({children}) => {
  const [toast, setToast] = useState(null);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), DURATIONS_MS[toast.kind]);
    return () => clearTimeout(timer);
  }, [toast]);

  const actions = useMemo(
    () => ({
      showSuccess: message => setToast({kind: 'success', message}),
      showInfo: message => setToast({kind: 'info', message}),
      showError: message => setToast({kind: 'error', message}),
    }),
    [],
  );

  return (
    <ToastContext value={actions}>
      {children}
      {toast && <Toast {...toast} />}
    </ToastContext>
  );
};

export default ToastProvider;
