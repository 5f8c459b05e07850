import type { ReactElement } from 'react';

export function ErrorMessage({ error }: { error: unknown }): ReactElement {
  return (
    <div className="error-message" role="alert" lang="en">
      {String(error)}
    </div>
  );
}
