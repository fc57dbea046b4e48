import { Banner } from '@/components/ui';

export function SampleIdentificationNotice() {
  return (
    <Banner
      tone="neutral"
      icon="flask"
      title="Sample result"
      message="Scripted from the photo's colour. No AI looked at it."
    />
  );
}
