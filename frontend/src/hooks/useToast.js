import { showToast } from '../stores/toastStore';
import { getErrorMessage } from '../utils/errorMessage';

function showError(error) {
  showToast({ message: getErrorMessage(error), tone: 'error' });
}

export function useToast() {
  return { showToast, showError };
}
