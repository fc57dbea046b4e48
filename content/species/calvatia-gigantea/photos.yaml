- file: calvatia-gigantea-1.jpg
  author: Hans Hillewaert
  licence: CC BY-SA 4.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Calvatia_gigantea.jpg
  creditConfirmed: true
