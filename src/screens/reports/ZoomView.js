import { useRef, useState } from 'react';
import { Platform, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { MAX_ZOOM_SCALE, moveZoom, NO_ZOOM } from './zoomTransform';

function IosZoomView({ width, children }) {
  return (
    <ScrollView style={{ width }} contentContainerStyle={styles.content} maximumZoomScale={MAX_ZOOM_SCALE}>
      {children}
    </ScrollView>
  );
}

/** Android's ScrollView has no zoom. One finger on a photo that is not zoomed is left to the pager. */
function AndroidZoomView({ width, children }) {
  const windowSize = useWindowDimensions();
  const [size, setSize] = useState(windowSize);
  const [zoom, setZoom] = useState(NO_ZOOM);
  const touchesRef = useRef([]);

  const shouldRespond = ({ nativeEvent }) => nativeEvent.touches.length > 1 || zoom.scale > 1;

  function handleGrant() {
    touchesRef.current = [];
    // True keeps the native pager from intercepting the gesture.
    return true;
  }

  function handleMove({ nativeEvent }) {
    const previousTouches = touchesRef.current;
    const touches = Array.from(nativeEvent.touches, ({ pageX, pageY }) => ({
      x: pageX - windowSize.width / 2,
      y: pageY - windowSize.height / 2,
    }));
    touchesRef.current = touches;
    setZoom((currentZoom) => moveZoom(currentZoom, previousTouches, touches, size));
  }

  return (
    <View
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      onStartShouldSetResponder={shouldRespond}
      onMoveShouldSetResponder={shouldRespond}
      onResponderGrant={handleGrant}
      onResponderMove={handleMove}
      onResponderTerminationRequest={() => false}
      style={[styles.frame, { width }]}
    >
      <View
        style={[
          styles.content,
          { transform: [{ translateX: zoom.x }, { translateY: zoom.y }, { scale: zoom.scale }] },
        ]}
      >
        {children}
      </View>
    </View>
  );
}

/** A page of the photo viewer, whose children zoom with a pinch. */
export const ZoomView = Platform.OS === 'ios' ? IosZoomView : AndroidZoomView;

const styles = StyleSheet.create({ frame: { flexGrow: 1, overflow: 'hidden' }, content: { flexGrow: 1 } });
