import type { ReactElement } from 'react';

import type { PageRow } from './use-departing-rows';
import type { ScrollTarget } from './use-paging';

export interface RowListProps {
  rows: PageRow[];
  renderRow: (row: PageRow) => ReactElement;
  header: ReactElement;
  footer: ReactElement;
  scrollTarget: ScrollTarget;
}
