import { toast } from '@/stores/toast';
import { useProblemText } from './useProblemText';

/** For a failed action that has no form to show its error in. */
export function useFailureToast(): (error: Error) => void {
  const problemText = useProblemText();
  return (error) => toast(problemText(error)!, 'danger');
}
