import { drawBar, drawBookshelves } from './scenes/bar-scenes';
import { drawCafeFront, drawCoffee, drawTerrace } from './scenes/cafe-scenes';
import { drawArchway, drawDoorway, drawMarket } from './scenes/courtyard-scenes';
import { drawFortress, drawMill, drawPitch, drawRuins, drawTemple } from './scenes/historic-scenes';
import { drawFountain, drawMansion, drawObelisk, drawStatue, drawTower } from './scenes/landmark-scenes';
import { drawGarden, drawPark, drawPond } from './scenes/park-scenes';
import { drawBeach, drawCliffs, drawLighthouse, drawPier, drawRockyShore } from './scenes/shore-scenes';
import { drawBedroom, drawCabin, drawHouseboat, drawYurt } from './scenes/stay-scenes';
import { drawAlley, drawHouses, drawStairs } from './scenes/street-scenes';
import { drawDunes, drawForest, drawLake, drawTrail, drawWaterfall } from './scenes/wild-scenes';

export const SCENES = {
  alley: drawAlley,
  archway: drawArchway,
  bar: drawBar,
  beach: drawBeach,
  bedroom: drawBedroom,
  bookshelves: drawBookshelves,
  cabin: drawCabin,
  cafeFront: drawCafeFront,
  cliffs: drawCliffs,
  coffee: drawCoffee,
  doorway: drawDoorway,
  dunes: drawDunes,
  forest: drawForest,
  fortress: drawFortress,
  fountain: drawFountain,
  garden: drawGarden,
  houseboat: drawHouseboat,
  houses: drawHouses,
  lake: drawLake,
  lighthouse: drawLighthouse,
  mansion: drawMansion,
  market: drawMarket,
  mill: drawMill,
  obelisk: drawObelisk,
  park: drawPark,
  pier: drawPier,
  pitch: drawPitch,
  pond: drawPond,
  rockyShore: drawRockyShore,
  ruins: drawRuins,
  stairs: drawStairs,
  statue: drawStatue,
  temple: drawTemple,
  terrace: drawTerrace,
  tower: drawTower,
  trail: drawTrail,
  waterfall: drawWaterfall,
  yurt: drawYurt,
};

export type SceneName = keyof typeof SCENES;
