import type { RefCallback } from 'react';
import type { View } from 'react-native';

/** A ref for a view that a finger moves over. Only browsers need it. */
export const stopFlings: RefCallback<View> | undefined = undefined;
