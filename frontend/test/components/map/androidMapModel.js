import { createContext, useContext, useImperativeHandle, useLayoutEffect, useState } from 'react';
import { View } from 'react-native';

/** Models the child list handling of MapView.java and MapPolyline.java in react-native-maps 1.27.2. */
class NativeMap {
  children = [];
  features = [];
  savedFeatures = [];
  drawnFeatures = new Set();
  isPaused = false;

  // Polylines precede markers among the React children.
  mountChild(feature) {
    const lastPolylineIndex = this.children.findLastIndex(({ isPolyline }) => isPolyline);
    const index = feature.isPolyline ? lastPolylineIndex + 1 : this.children.length;
    this.children.splice(index, 0, feature);
    this.addFeature(feature, index);
  }

  unmountChild(feature) {
    this.children.splice(this.children.indexOf(feature), 1);
    this.removeFeature(feature);
  }

  addFeature(feature, index) {
    this.drawnFeatures.add(feature);
    const list = this.isPaused || this.features.length < index ? this.savedFeatures : this.features;
    list[index] = feature;
  }

  // Fabric skips the removal of a child that the native view does not list.
  removeFeature(feature) {
    if (this.features.includes(feature)) {
      this.features.splice(this.features.indexOf(feature), 1);
      this.drawnFeatures.delete(feature);
    }
  }

  detach() {
    this.isPaused = true;
    this.savedFeatures = this.features;
    this.features = [];
  }

  attach() {
    this.isPaused = false;
    this.drawnFeatures.clear();
    this.savedFeatures.forEach((feature, index) => {
      if (feature.isPolyline) {
        feature.description = feature.firstDescription;
      }
      this.addFeature(feature, index);
    });
    this.savedFeatures = [];
  }

  listDrawnFeatures() {
    return [...this.drawnFeatures].map(({ description }) => description).sort();
  }
}

const NativeMapContext = createContext(null);

export const fitToCoordinates = jest.fn();
export const redrawMarker = jest.fn();

export function MapView({ ref, children, ...props }) {
  const [nativeMap] = useState(() => new NativeMap());
  useImperativeHandle(ref, () => ({ fitToCoordinates }));

  return (
    <View {...props} nativeMap={nativeMap}>
      <NativeMapContext value={nativeMap}>{children}</NativeMapContext>
    </View>
  );
}

function useFeature({ description, isPolyline }) {
  const nativeMap = useContext(NativeMapContext);
  const [feature] = useState({ isPolyline, firstDescription: description });

  useLayoutEffect(() => {
    nativeMap.mountChild(feature);
    return () => nativeMap.unmountChild(feature);
  }, [nativeMap, feature]);

  useLayoutEffect(() => {
    Object.assign(feature, { description });
  }, [feature, description]);
}

export function Marker({ ref, coordinate }) {
  useImperativeHandle(ref, () => ({ redraw: redrawMarker, animateMarkerToCoordinate() {} }));
  useFeature({ description: `marker at ${coordinate.latitude}`, isPolyline: false });
  return null;
}

export function Polyline({ coordinates }) {
  useFeature({ description: `line to ${coordinates.at(-1).latitude}`, isPolyline: true });
  return null;
}
