- file: flammulina-velutipes-1.jpg
  author: František Šaržík (cropped by Ak ccm)
  licence: CC BY-SA 3.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:2009-11-19_Flammulina_velutipes_agg_biolib.cz_crop.jpg
  creditConfirmed: true
