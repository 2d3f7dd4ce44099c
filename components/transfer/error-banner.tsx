import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/banner';

export function ErrorBanner({ message }: { message: string | null }): ReactNode {
  return message && <Banner tone="error" icon="alert-circle" message={message} />;
}
