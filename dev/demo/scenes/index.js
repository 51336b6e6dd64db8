import {createRandom} from '../random.js';
import {drawBathroom} from './bathroom.js';
import {drawKitchen} from './kitchen.js';
import {drawLivingRoom} from './livingRoom.js';
import {drawOffice} from './office.js';
import {drawPatio} from './patio.js';
import {joinMarkup, SCENE_SIZE} from './shapes.js';

const SCENES = {
  kitchen: drawKitchen,
  livingRoom: drawLivingRoom,
  bathroom: drawBathroom,
  office: drawOffice,
  patio: drawPatio,
};

export const SCENE_NAMES = Object.keys(SCENES);

/** Each stop is `[offset, color, opacity]`. */
const defineGradient = (type, id, attributes, stops) =>
  `<${type}Gradient id="${id}" ${attributes}>${joinMarkup(
    stops.map(
      ([offset, color, opacity = 1]) =>
        `<stop offset="${offset}" stop-color="${color}" stop-opacity="${opacity}"/>`,
    ),
  )}</${type}Gradient>`;

const DEFINITIONS = [
  defineGradient('linear', 'falloff', 'x1=".7" x2=".3" y2="1"', [
    [0, '#fff', 0.1],
    [0.5, '#fff', 0],
    [0.5, '#201008', 0],
    [1, '#201008', 0.16],
  ]),
  defineGradient('linear', 'cylinder', '', [
    [0, '#000', 0.32],
    [0.55, '#000', 0],
    [0.55, '#fff', 0],
    [0.72, '#fff', 0.26],
    [1, '#fff', 0],
  ]),
  defineGradient('linear', 'sky', 'x2="0" y2="1"', [
    [0, '#7dbbee'],
    [1, '#eef7fb'],
  ]),
  defineGradient('linear', 'mirror', 'y2="1"', [
    [0, '#e8f3f6'],
    [0.5, '#b5ced6'],
    [1, '#87a7b0'],
  ]),
  defineGradient('linear', 'screen', 'y2="1"', [
    [0, '#173a66'],
    [0.6, '#2b7bb9'],
    [1, '#7fd0d8'],
  ]),
  defineGradient('radial', 'sphere', 'cx=".62" cy=".3" r=".8"', [
    [0, '#fff', 0.24],
    [0.45, '#fff', 0],
    [0.45, '#000', 0],
    [1, '#000', 0.38],
  ]),
  defineGradient('radial', 'glow', '', [
    [0, '#fff3cf', 0.6],
    [0.4, '#ffe9b0', 0.2],
    [1, '#ffe9b0', 0],
  ]),
  defineGradient('radial', 'contact', '', [
    [0, '#140a04', 0.6],
    [1, '#140a04', 0],
  ]),
  defineGradient('radial', 'vignette', 'cy=".45" r=".75"', [
    [0.5, '#1c1008', 0],
    [1, '#1c1008', 0.42],
  ]),
  '<filter id="lightBlur" x="-.2" y="-.2" width="1.4" height="1.4" color-interpolation-filters="sRGB"><feGaussianBlur stdDeviation="2.6"/></filter>',
  '<filter id="heavyBlur" x="-.3" y="-.8" width="1.6" height="2.6" color-interpolation-filters="sRGB"><feGaussianBlur stdDeviation="15"/></filter>',
  // Softens the edges between faces and darkens the lower left, so a box looks padded.
  `<filter id="upholstery" color-interpolation-filters="sRGB">
    <feGaussianBlur stdDeviation="5"/><feComposite in2="SourceGraphic" operator="atop" result="body"/>
    <feFlood flood-color="#0b0f18" flood-opacity=".42"/><feComposite in2="SourceAlpha" operator="out"/>
    <feGaussianBlur stdDeviation="7"/><feOffset dx="3" dy="-6"/><feComposite in2="body" operator="atop"/>
  </filter>`,
];

const fillScene = fill =>
  `<rect width="${SCENE_SIZE}" height="${SCENE_SIZE}" fill="${fill}"/>`;

/**
 * Draws a square picture whose center crops to portrait or landscape.
 *
 * @param {string} name One of `SCENE_NAMES`.
 * @param {'before' | 'after'} phase The room is messy before and clean after.
 * @returns {string} An SVG document.
 */
export const drawScene = (name, phase) => {
  const isMessy = phase === 'before';
  return joinMarkup([
    `<svg xmlns="http://www.w3.org/2000/svg" width="${SCENE_SIZE}" height="${SCENE_SIZE}" viewBox="0 0 ${SCENE_SIZE} ${SCENE_SIZE}">`,
    `<defs>${joinMarkup(DEFINITIONS)}</defs>`,
    fillScene('#6b5a48'),
    SCENES[name](createRandom(SCENE_NAMES.indexOf(name) + 1), isMessy),
    isMessy && fillScene('#453c2a3d'),
    fillScene('url(#vignette)'),
    '</svg>',
  ]);
};
