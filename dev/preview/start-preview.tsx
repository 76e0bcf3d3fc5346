import { registerRootComponent } from 'expo';
import { DevApp } from '../DevApp';
import { startPreviewTools } from './preview-tools';
import { PreviewFrame } from './PreviewFrame';

const MIN_WIDTH_FOR_PANEL = 860;

// A wide window shows the app in a phone-sized frame, which loads this entry point again.
if (window.innerWidth >= MIN_WIDTH_FOR_PANEL && window.parent === window) {
  registerRootComponent(PreviewFrame);
} else {
  const tools = startPreviewTools();
  window.hourwick = tools;
  registerRootComponent(() => <DevApp tools={tools} />);
}
