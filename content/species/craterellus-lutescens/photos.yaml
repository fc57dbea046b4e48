- file: craterellus-lutescens-1.jpg
  author: Pau Cabot
  licence: CC BY-SA 3.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Cantharellus_lutescens.jpg
  creditConfirmed: true
- file: craterellus-lutescens-2.jpg
  author: Andreas Kunze
  licence: CC BY-SA 3.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:2007-11-10_Craterellus_lutescens_2.jpg
  creditConfirmed: true
