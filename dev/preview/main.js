/**
 * The default page is a phone frame with controls. The frame is an iframe of
 * `?frame=none`, so the app measures a phone-sized window.
 */
import './fonts.css';

if (new URLSearchParams(location.search).get('frame') === 'none') {
  await import('./phone');
} else {
  await import('./workbench');
}
