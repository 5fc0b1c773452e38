import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/Notice';

interface FormFooterProps {
  label: string;
  error?: string | null;
  isBusy?: boolean;
  onSubmit: () => unknown;
}

/** The submit button of a form, below the error of the last attempt. */
export function FormFooter({ label, error, isBusy, onSubmit }: FormFooterProps): ReactNode {
  return (
    <>
      <ErrorText message={error} />
      <Button label={label} isBusy={isBusy} onPress={() => void onSubmit()} />
    </>
  );
}
