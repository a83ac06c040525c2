import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

interface ActionSectionProps {
  title: string;
  /** Each key is the label of a button. */
  actions: Record<string, () => Promise<unknown>>;
  children?: ReactNode;
}

export function ActionSection({
  title,
  actions,
  children,
}: ActionSectionProps) {
  const mutation = useMutation({
    mutationFn: (label: string) => actions[label](),
  });
  return (
    <section>
      <h2>{title}</h2>
      <div className="buttons">
        {Object.keys(actions).map(label => (
          <button
            key={label}
            disabled={mutation.isPending}
            onClick={() => mutation.mutate(label)}
          >
            {label}
          </button>
        ))}
      </div>
      {mutation.error && <p className="error">{mutation.error.message}</p>}
      {children}
    </section>
  );
}
