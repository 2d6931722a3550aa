import { clearDownloads, sharePdf } from './downloads';
import { files } from './files';
import { PhotoImage } from './PhotoImage';
import { photoPicker } from './photoPicker';

export const photoAdapters = { files, photoPicker, PhotoImage, sharePdf, clearDownloads };
