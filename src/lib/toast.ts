import { toast } from 'sonner-native';
import { describeFailure } from './failure-messages';

interface ToastAction {
  label: string;
  onPress(): void;
}

const ACTION_DURATION_MS = 6000;

function showToast(variant: 'success' | 'error' | 'info', message: string, action?: ToastAction): void {
  const id = toast[variant](
    message,
    action && {
      duration: ACTION_DURATION_MS,
      action: {
        label: action.label,
        onClick() {
          toast.dismiss(id);
          action.onPress();
        },
      },
    },
  );
}

export function showSuccess(message: string, action?: ToastAction): void {
  showToast('success', message, action);
}

export function showInfo(message: string, action?: ToastAction): void {
  showToast('info', message, action);
}

export function showError(message: string, action?: ToastAction): void {
  showToast('error', message, action);
}

export function showFailure(error: unknown): void {
  showError(describeFailure(error));
}

export function dismissToasts(): void {
  toast.dismiss();
}
