import { type ComponentProps, type ReactNode, useId } from 'react';
import { useFormContext, type UseFormRegisterReturn, useFormState } from 'react-hook-form';

interface FieldProps {
  name: string;
  label: string;
  hint?: string;
}

interface ControlProps extends UseFormRegisterReturn {
  id: string;
  className: string;
  'aria-invalid': boolean;
  'aria-describedby': string | undefined;
}

interface FieldMessageProps {
  id: string;
  error: string | undefined;
  hint?: string;
}

/** Shows `error` in place of `hint`. */
export function FieldMessage({ id, error, hint }: FieldMessageProps): ReactNode {
  if (error)
    return (
      <p id={id} role="alert" className="field-error">
        {error}
      </p>
    );
  return (
    hint && (
      <p id={id} className="caption">
        {hint}
      </p>
    )
  );
}

function Field({
  name,
  label,
  hint,
  renderControl,
}: FieldProps & { renderControl: (props: ControlProps) => ReactNode }): ReactNode {
  const { register, getFieldState } = useFormContext();
  const { error, invalid } = getFieldState(name, useFormState({ name }));
  const id = useId();
  const messageId = useId();
  return (
    <div className="field">
      <label className="label" htmlFor={id}>
        {label}
      </label>
      {renderControl({
        ...register(name),
        id,
        className: 'control',
        'aria-invalid': invalid,
        'aria-describedby': invalid || hint ? messageId : undefined,
      })}
      <FieldMessage id={messageId} error={error?.message} hint={hint} />
    </div>
  );
}

export function TextField({
  name,
  label,
  hint,
  ...inputProps
}: FieldProps & ComponentProps<'input'>): ReactNode {
  return (
    <Field
      name={name}
      label={label}
      hint={hint}
      renderControl={(props) => <input autoComplete="off" {...inputProps} {...props} />}
    />
  );
}

export function TextAreaField(fieldProps: FieldProps): ReactNode {
  return <Field {...fieldProps} renderControl={(props) => <textarea rows={3} {...props} />} />;
}

export function SelectField({
  name,
  label,
  hint,
  ...selectProps
}: FieldProps & ComponentProps<'select'>): ReactNode {
  return (
    <Field
      name={name}
      label={label}
      hint={hint}
      renderControl={(props) => <select {...props} {...selectProps} />}
    />
  );
}

export function CheckboxField({ name, label, hint }: FieldProps): ReactNode {
  const { register } = useFormContext();
  return (
    <label className="checkbox">
      <input type="checkbox" {...register(name)} />
      <span>
        {label}
        {hint && <span className="caption">{hint}</span>}
      </span>
    </label>
  );
}
