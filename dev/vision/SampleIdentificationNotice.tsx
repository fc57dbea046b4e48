import { Banner } from '@/components/ui';

export function SampleIdentificationNotice() {
  return (
    <Banner tone="neutral" icon="flask" title="Sample result" message="Scripted, not from an AI." />
  );
}
