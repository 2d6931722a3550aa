import { UnstyledButton } from '@mantine/core';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { PhotoThumbnail } from './PhotoImage';
import classes from './photos.module.css';

/** With `onOpen`, each thumbnail is a button that calls it with its index. */
export function PhotoGrid({ photos, columnCount, onOpen }) {
  const { t } = useLocale();

  function renderPhoto(photo, index) {
    const label = t('reportPhotos.open', { number: index + 1, total: photos.length });
    const thumbnail = <PhotoThumbnail photo={photo} label={label} />;

    return onOpen ? (
      <UnstyledButton
        key={photo.id}
        aria-label={label}
        className={classes.tile}
        onClick={() => onOpen(index)}
      >
        {thumbnail}
      </UnstyledButton>
    ) : (
      <div key={photo.id} className={classes.tile}>
        {thumbnail}
      </div>
    );
  }

  return (
    <div className={classes.grid} style={{ '--column-count': columnCount }}>
      {photos.map(renderPhoto)}
    </div>
  );
}
