/** Open for as long as it is mounted. It calls `onClose` after `onPick` too. */
export interface ClockPickerProps {
  title: string;
  /** 24-hour clock: 14:30. */
  value: string | null;
  onPick: (value: string) => void;
  onClose: () => void;
}

export interface CameraProps {
  /** Gives a temporary address, for `photos.keep`. */
  onCapture: (uri: string) => void;
  onClose: () => void;
}

export interface MapPin {
  kind: 'pickup' | 'dropoff' | 'vehicle';
  label: string;
  lat: number;
  lng: number;
}

export interface RouteMapProps {
  pins: MapPin[];
}
