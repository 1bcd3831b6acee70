import { Linking, StyleSheet } from 'react-native';
import FastImage from 'react-native-fast-image';
import LinearGradient from 'react-native-linear-gradient';
import Video from 'react-native-video';
import { WebView } from 'react-native-webview';
import { showErrorToast } from '../components/toasts';
import type { Device } from '../services/Device';

export const Gradient: Device['Gradient'] = ({ colors, style, children }) => (
  <LinearGradient colors={[...colors]} style={style}>
    {children}
  </LinearGradient>
);

export const CachedImage: Device['CachedImage'] = ({ uri, fit = 'cover' }) => (
  <FastImage source={{ uri }} resizeMode={fit} style={StyleSheet.absoluteFill} />
);

export const VideoPlayer: Device['VideoPlayer'] = ({ uri }) => (
  <Video
    source={{ uri }}
    controls
    resizeMode="contain"
    ignoreSilentSwitch="ignore"
    style={StyleSheet.absoluteFill}
  />
);

/** The library hands links outside the page's origin, such as maps and calls, to the system. */
export const WebPage: Device['WebPage'] = ({ url, title, onError }) => (
  <WebView
    aria-label={title}
    source={{ uri: url }}
    originWhitelist={[new URL(url).origin]}
    startInLoadingState
    allowsInlineMediaPlayback
    onError={onError}
    onFileDownload={({ nativeEvent }) =>
      Linking.openURL(nativeEvent.downloadUrl).catch(showErrorToast)
    }
  />
);
