import { inBothLanguages } from '@berlina/domain/core/language';

export const camera = inBothLanguages({
  en: {
    title: 'Photograph the receipt',
    shutter: 'Take the photo',
    lightOn: 'Turn the light on',
    lightOff: 'Turn the light off',
    refused: 'Berlina isn’t allowed to use the camera. Allow it, or choose a photo that you already have.',
    unavailable: 'The camera could not be started. You can choose a photo that you already have.',
    allow: 'Allow the camera',
    openSettings: 'Open settings',
    gallery: 'Choose a photo',
  },
  it: {
    title: 'Fotografa la ricevuta',
    shutter: 'Scatta la foto',
    lightOn: 'Accendi la luce',
    lightOff: 'Spegni la luce',
    refused: 'Berlina non può usare la fotocamera. Consentilo, oppure scegli una foto che hai già.',
    unavailable: 'Impossibile avviare la fotocamera. Puoi scegliere una foto che hai già.',
    allow: 'Consenti la fotocamera',
    openSettings: 'Apri le impostazioni',
    gallery: 'Scegli una foto',
  },
});
