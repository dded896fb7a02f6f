import { CircleAlert, CircleCheck } from 'lucide-react';
import { createContext, type ReactNode, use, useEffect, useState } from 'react';

const TOAST_DURATION_MS = 6000;

interface Toast {
  message: string;
  isError?: boolean;
}

const ToastContext = createContext<((toast: Toast) => void) | null>(null);

export function useShowToast(): (toast: Toast) => void {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useShowToast requires a ToastProvider ancestor');
  return showToast;
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<Toast>();

  useEffect(() => {
    const timer = setTimeout(() => setToast(undefined), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      <div role="status">
        {toast && (
          <p className="toast" data-tone={toast.isError ? 'error' : undefined}>
            {toast.isError ? <CircleAlert /> : <CircleCheck />}
            {toast.message}
          </p>
        )}
      </div>
    </ToastContext>
  );
}
