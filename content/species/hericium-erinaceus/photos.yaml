- file: hericium-erinaceus-1.jpg
  author: Vlastar
  licence: CC BY-SA 4.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Hericium_erinaceus_02.jpg
  creditConfirmed: false
- file: hericium-erinaceus-2.jpg
  author: Alex
  licence: CC0
  licenceUrl: https://creativecommons.org/publicdomain/zero/1.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Hericium_erinaceus_102127376.jpg
  creditConfirmed: false
