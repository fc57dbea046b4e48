- file: russula-emetica-2.jpg
  author: MichalPL
  licence: CC BY-SA 4.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Russula_emetica_in_Poland.jpg
  creditConfirmed: true
