- file: gymnopilus-junonius-1.jpg
  author: Tony Wills
  licence: CC BY 2.5
  licenceUrl: https://creativecommons.org/licenses/by/2.5/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Gymnopilus_junonius-02.jpg
  creditConfirmed: true
- file: gymnopilus-junonius-2.jpg
  author: Garnhami
  licence: CC BY-SA 4.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Gymnopilus_junonius.jpg
  creditConfirmed: true
