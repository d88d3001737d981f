import { render } from '@testing-library/react-native';
import Video from 'react-native-video';
import { VideoPlayer } from '../../../src/services/native/VideoPlayer';

jest.mock('react-native-fs', () => ({ LibraryDirectoryPath: '/Library' }));
jest.mock('react-native-video', () => jest.fn());

function renderVideoProps(mode) {
  render(<VideoPlayer path="scans/1/pass.mp4" mode={mode} onError={jest.fn()} />);
  return Video.mock.lastCall[0];
}

test('the recording is opened by its file URI', () => {
  expect(renderVideoProps('poster').source).toEqual({
    uri: 'file:///Library/private/scans/1/pass.mp4',
  });
});

test('a poster is paused and has no controls', () => {
  expect(renderVideoProps('poster')).toMatchObject({ paused: true, controls: false });
});

test('playback is silent and stays on this phone', () => {
  expect(renderVideoProps('playback')).toMatchObject({
    paused: false,
    muted: true,
    allowsExternalPlayback: false,
  });
});
