export const game = {
  boardCategories: '게임 게임S/W 게임H/W 게임/SW SW/게임',
  kinds: `
    게임패드|듀얼센스|조이콘|프로콘|게임컨트롤러|조이스틱|레이싱휠 스팀월렛 스팀덱 보드게임
    VR|메타퀘스트|metaquest PC게임|스팀키|스팀코드|steam|에픽게임즈|gog
  `,
  modifierKinds: `
    닌텐도스위치|스위치2|스위치1|ns2|ns1|ns|nsw|switch PS5|플스5|플레이스테이션5 PS4
    Xbox|엑스박스|엑박
  `,
  hints:
    '게임 스위치 한글판 컨트롤러 콘솔 dlc 리마스터 리메이크 컬렉터스 타이틀 simulator 시뮬레이터 타이쿤',
  brands: `
    닌텐도|nintendo 플레이스테이션|playstation|플스|psn 캡콤|capcom 세가|sega 스퀘어에닉스 유비소프트|ubisoft
    블리자드 넥슨 카이로소프트 8BitDo 게임서|gamesir
  `,
  productLines: `
    젤다|zelda 마리오|슈퍼마리오 파이널판타지|파판|finalfantasy 몬스터헌터 바이오하자드 디아블로
    어쌔신크리드 콜오브듀티 사이버펑크|cyberpunk 워해머|warhammer 용과같이 엘든링 드래곤퀘스트 GTA
    위쳐 배틀필드 포코피아 붉은사막 리듬천국 스플래툰 철권 페르소나 스트리트파이터
  `,
};
