export const MIME_TYPES = { gif: 'image/gif', mp4: 'video/mp4' };
export const ASPECT_RATIOS = { '16:9': 16 / 9, '1:1': 1, '9:16': 9 / 16, '4:1': 4 };
export const EXPORT_WIDTHS = [480, 720, 1080];
export const FRAME_RATES = [10, 15, 24, 30];
export const MIN_DURATION_S = 1;
export const MAX_DURATION_S = 30;
export const WATERMARK_COLORS = { plate: [38, 41, 50], text: [244, 245, 247] };

/** The options that are fixed without Pro. */
export const FREE_EXPORT_OPTIONS = { format: 'gif', width: 480, watermark: true };

/** A null `durationS` stands for the duration that shows the whole message. */
export const DEFAULT_EXPORT_OPTIONS = {
  format: 'gif',
  aspect: '16:9',
  width: 480,
  fps: 15,
  durationS: null,
  transparent: false,
  watermark: false
};
