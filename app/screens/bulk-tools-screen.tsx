import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PurgeTool } from '@/components/bulk-tools/purge-tool';
import { RescheduleTool } from '@/components/bulk-tools/reschedule-tool';
import { ToolCard } from '@/components/bulk-tools/tool-card';
import { ScrollScreen } from '@/components/ui/scroll-screen';

const TOOLS = [
  { name: 'move', icon: 'arrow-redo-outline' },
  { name: 'shift', icon: 'play-forward-outline' },
  { name: 'purge', icon: 'trash-outline' },
] as const;

type ToolName = (typeof TOOLS)[number]['name'];

export function BulkToolsScreen(): ReactNode {
  const { t } = useTranslation();
  const [expandedTool, setExpandedTool] = useState<ToolName | null>(null);

  // An applied tool collapses, so that a second tap cannot repeat its change.
  function collapseTool(name: ToolName): void {
    setExpandedTool((currentName) => (currentName === name ? null : currentName));
  }

  return (
    <ScrollScreen title={t('common.tabs.bulkTools')} subtitle={t('bulk.subtitle')}>
      {TOOLS.map(({ name, icon }) => (
        <ToolCard
          key={name}
          icon={icon}
          title={t(`bulk.${name}.title`)}
          subtitle={t(`bulk.${name}.subtitle`)}
          isExpanded={name === expandedTool}
          onToggle={() => setExpandedTool(name === expandedTool ? null : name)}
        >
          {name === 'purge' ? (
            <PurgeTool onApplied={() => collapseTool(name)} />
          ) : (
            <RescheduleTool toolName={name} onApplied={() => collapseTool(name)} />
          )}
        </ToolCard>
      ))}
    </ScrollScreen>
  );
}
