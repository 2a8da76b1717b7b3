import camera from '@assets/artwork/camera.svg';
import celebration from '@assets/artwork/celebration.svg';
import credits from '@assets/artwork/credits.svg';
import emptyPages from '@assets/artwork/empty-pages.svg';
import error from '@assets/artwork/error.svg';
import landscape from '@assets/artwork/landscape.svg';
import learnFindAndSeek from '@assets/artwork/learn-find-and-seek.svg';
import learnFoods from '@assets/artwork/learn-foods.svg';
import learnLetters from '@assets/artwork/learn-letters.svg';
import learnNumbers from '@assets/artwork/learn-numbers.svg';
import levelDetailed from '@assets/artwork/level-detailed.svg';
import levelMedium from '@assets/artwork/level-medium.svg';
import levelSimple from '@assets/artwork/level-simple.svg';
import lock from '@assets/artwork/lock.svg';
import mail from '@assets/artwork/mail.svg';
import mascot from '@assets/artwork/mascot.svg';
import offline from '@assets/artwork/offline.svg';
import privacy from '@assets/artwork/privacy.svg';
import tileGallery from '@assets/artwork/tile-gallery.svg';
import tileLearn from '@assets/artwork/tile-learn.svg';
import tilePhoto from '@assets/artwork/tile-photo.svg';
import tileSketch from '@assets/artwork/tile-sketch.svg';
import tileStorybook from '@assets/artwork/tile-storybook.svg';

export const artworkSources = {
  camera,
  celebration,
  credits,
  emptyPages,
  error,
  landscape,
  learnFindAndSeek,
  learnFoods,
  learnLetters,
  learnNumbers,
  levelDetailed,
  levelMedium,
  levelSimple,
  lock,
  mail,
  mascot,
  offline,
  privacy,
  tileGallery,
  tileLearn,
  tilePhoto,
  tileSketch,
  tileStorybook,
};

export type ArtworkName = keyof typeof artworkSources;
