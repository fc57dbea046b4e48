- file: inosperma-erubescens-1.jpg
  author: Tatiana Bulyonkova
  licence: CC BY-SA 2.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Inocybe_erubescens_(19417855088).jpg
  creditConfirmed: true
- file: inosperma-erubescens-3.jpg
  author: The Brook
  licence: CC BY-SA 4.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Inosperma_erubescens.jpg
  creditConfirmed: true
