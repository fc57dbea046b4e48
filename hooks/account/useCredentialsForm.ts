import { yupResolver } from '@hookform/resolvers/yup';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import type { ObjectSchema } from 'yup';

import type { Credentials } from '@/domain/account/credentials';
import { getErrorCode } from '@/domain/errorCode';

import { useAuthErrorMessage } from './useAuthErrorMessage';

const TRANSIENT_ERROR_CODES = [
  'deadline-exceeded',
  'network-request-failed',
  'unavailable',
  'internal',
];

interface CredentialsFormOptions {
  schema: ObjectSchema<Credentials>;
  initialEmail?: string;
  onSubmit: (credentials: Credentials) => Promise<void>;
}

export type CredentialsForm = ReturnType<typeof useCredentialsForm>;

export function useCredentialsForm({
  schema,
  initialEmail = '',
  onSubmit,
}: CredentialsFormOptions) {
  const getErrorMessage = useAuthErrorMessage();
  const { control, handleSubmit, getValues, setFocus } = useForm<Credentials>({
    resolver: yupResolver(schema),
    defaultValues: { email: initialEmail, password: '' },
  });
  // gcTime 0 drops the password from the mutation cache when the form closes.
  const { mutate, error, isPending, isSuccess } = useMutation({ mutationFn: onSubmit, gcTime: 0 });

  function submitForm(): void {
    if (!isPending) void handleSubmit((credentials) => mutate(credentials))();
  }

  return {
    control,
    isPending,
    isSuccess,
    errorMessage: error && getErrorMessage(error),
    canRetry: TRANSIENT_ERROR_CODES.includes(getErrorCode(error)),
    submitForm,
    getEmail: () => getValues('email'),
    focusPassword: () => setFocus('password'),
  };
}
