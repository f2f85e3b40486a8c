import { registerRootComponent } from 'expo';
import { createElement, type ReactNode } from 'react';
import { AppRegistry } from 'react-native';

import { startRuntime } from '@/runtime';
import type * as AppSide from '@/runtime/AppRoot';
import type * as IslandSide from '@/runtime/IslandRoot';

import { createAndroidPhone } from './modules/phone';
import { registerWeatherTask } from './modules/phone/weatherTask';

const starting = startRuntime(createAndroidPhone());

/* eslint-disable @typescript-eslint/no-require-imports --
   Each root loads when it is first shown, so that the island starts without the router or a screen. */
function App(): ReactNode {
  const { AppRoot } = require('@/runtime/AppRoot') as typeof AppSide;
  return createElement(AppRoot, { starting });
}

function Island(): ReactNode {
  const { IslandRoot } = require('@/runtime/IslandRoot') as typeof IslandSide;
  return createElement(IslandRoot, { starting });
}

registerRootComponent(App);
AppRegistry.registerComponent('island', () => Island);
registerWeatherTask(starting);
