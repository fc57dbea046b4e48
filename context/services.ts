import type { ComponentType } from 'react';

import type { WatchHeading } from '@/device/positionWatch';
import type { SharedTextFile } from '@/device/shareFile';
import type { MediaStore } from '@/domain/media/mediaStore';
import type { PhotoFiles } from '@/domain/media/photoFiles';
import type { Clock } from '@/domain/time/clock';

import type { MapRegion, MapViewProps } from './mapTypes';

export interface DateTimeFieldProps {
  label: string;
  /** Wall-clock time without a zone, YYYY-MM-DDTHH:mm. */
  value: string;
  onChange: (value: string) => void;
  error?: string;
}

/** The services that wrap a native module. */
export interface PlatformServices {
  photoFiles: PhotoFiles;
  MapView: ComponentType<MapViewProps>;
  DateTimeField: ComponentType<DateTimeFieldProps>;
  shareFile: (file: SharedTextFile) => Promise<void>;
  shareReport: (html: string) => Promise<void>;
  watchHeading: WatchHeading;
}

/** Dependencies that an entry point injects into the app. */
export interface AppServices extends PlatformServices {
  clock: Clock;
  mediaStore: MediaStore;
  /** Where the pin map opens when no location is known. */
  defaultMapRegion: MapRegion;
  /** Shown above every identification result. */
  IdentificationNotice?: ComponentType;
}
