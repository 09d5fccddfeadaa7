const WIDTH_PX = 960;
const HEIGHT_PX = 690;
const TITLES = {
  licence: 'DRIVING LICENCE',
  id: 'IDENTITY CARD',
  registration: 'REGISTRATION',
  insurance: 'INSURANCE',
  police_check: 'POLICE CHECK',
};

const PORTRAIT = `
  <rect width="100" height="100" fill="#F3EEF3"/>
  <path d="M27 64V42a23 23 0 0 1 46 0v22z" fill="#1B1B22"/>
  <path d="M14 100a36 30 0 0 1 72 0z" fill="#9A5683"/>
  <path d="M43 60h14v12a7 7 0 0 1-14 0z" fill="#B9774F"/>
  <path d="M33 44q12-4 17-14q5 10 17 14a17 21 0 0 1-34 0z" fill="#CE8B5F"/>
  <path d="M43 47v1M57 47v1M45 56q5 4 10 0" fill="none" stroke="#3A2018" stroke-width="2" stroke-linecap="round"/>`;

function drawSelfie() {
  return `<rect width="320" height="230" fill="#F3EEF3"/>
    <g transform="translate(45) scale(2.3)">${PORTRAIT}</g>`;
}

function drawCard(title) {
  return `<rect width="320" height="230" fill="#2B303B"/>
    <rect x="36" y="38" width="248" height="154" rx="10" fill="#F9FAFB"/>
    <g font-family="sans-serif" font-size="11" font-weight="bold" fill="#374151">
      <text x="50" y="60">${title}</text><text x="224" y="60">SAMPLE</text>
    </g>
    <g transform="translate(50 78) scale(0.7)">${PORTRAIT}</g>
    <path d="M136 90h120M136 110h90M136 130h108M54 170h96" stroke="#C9CFDA" stroke-width="6" stroke-linecap="round"/>`;
}

async function drawSamplePhoto(part) {
  const content = part === 'selfie' ? drawSelfie() : drawCard(TITLES[part]);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 320 230">${content}</svg>`;
  const image = document.createElement('img');
  image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await image.decode();
  const canvas = document.createElement('canvas');
  canvas.width = WIDTH_PX;
  canvas.height = HEIGHT_PX;
  canvas.getContext('2d').drawImage(image, 0, 0, WIDTH_PX, HEIGHT_PX);
  return canvas.toDataURL('image/jpeg');
}

/** Returns a drawn sample at once. A photo's ID is its data URL, so there is no file to delete. */
export const sampleCamera = {
  requestPermission: async () => 'granted',
  capturePhoto: drawSamplePhoto,
  recoverPhoto: async () => null,
  getPhotoUri: (dataUrl) => dataUrl,
  readFormValue: async (dataUrl) => (await fetch(dataUrl)).blob(),
  deletePhoto() {},
  deleteAllPhotos() {},
};
