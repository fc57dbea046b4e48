import { GoogleMapView } from '@/components/map/GoogleMapView';
import { NativeDateTimeField } from '@/components/ui/NativeDateTimeField';
import type { PlatformServices } from '@/context/services';
import { shareReport } from '@/device/expertReport';
import { createPhotoFiles } from '@/device/photoFiles';
import { watchHeading } from '@/device/positionWatch';
import { shareFile } from '@/device/shareFile';

export function createPlatformServices(): PlatformServices {
  return {
    photoFiles: createPhotoFiles(),
    MapView: GoogleMapView,
    DateTimeField: NativeDateTimeField,
    shareFile,
    shareReport,
    watchHeading,
  };
}
