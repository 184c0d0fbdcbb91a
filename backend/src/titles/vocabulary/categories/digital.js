export const digital = {
  boardCategories: `
    컴퓨터 디지털 가전 가전/가구 가전/TV 가전제품 전자제품 카메라 휴대폰 PC/가전 PC/하드웨어 PC제품
    노트북/모바일 A/V VR
  `,
  malls: '하이마트 컴퓨존 전자랜드 다나와 삼성닷컴 LG전자 MS스토어',
  kinds: `
    노트북|랩탑|울트라북|갤럭시북|맥북|씽크패드
    데스크탑|완본체|조립pc|게이밍pc|미니pc|데스크톱|컴퓨터|완본|반본체 모니터 모니터암
    메인보드|b850|b850m|b650|b650m|b860m|b760m|x870|x870e|z890 HDD|하드디스크|외장하드 NAS
    메모리카드|microsd|sd카드|마이크로sd|usb메모리 파워서플라이|80plus|atx3
    PC쿨러|수랭쿨러|공랭쿨러|수냉쿨러|cpu쿨러|시스템팬|쿨링팬 PC케이스|미들타워|빅타워 키보드|키캡
    마우스 마우스패드|장패드 웹캠 마이크 공유기 프린터|복합기 USB허브|도킹스테이션|멀티허브
    태블릿|타블렛|태블릿pc|아이패드|갤럭시탭|샤오신패드|y700
    스마트워치|스마트밴드|애플워치|갤럭시워치 전자책리더|이북리더기
    알뜰폰|요금제|알뜰요금제|mbps|유심|skt망|kt망|lg망|통문무|통화기본
    이어폰|이어버드|버즈|buds|에어팟|이어셋 헤드폰 헤드셋 스피커 사운드바 DAC|앰프|amp
    충전기|어댑터|충전독 케이블|충전선 보조배터리|파워뱅크 건전지|충전지 거치대
    휴대폰케이스|폰케이스|투명케이스|범퍼케이스|맥세이프케이스|방수팩
    보호필름|강화유리|강화유리필름|풀커버액정|풀커버필름|액정필름 TV|티비|텔레비전
    빔프로젝터|프로젝터 카메라|미러리스|액션캠 짐벌 드론 블랙박스 도어락 홈캠|cctv
    선풍기|손풍기|핸디팬|폴딩팬|실링팬|fan 서큘레이터|써큘레이터 에어컨 냉풍기 제습기 가습기
    공기청정기 히터|온풍기|난로|라디에이터 온열매트|전기요|전기장판|전기매트|온수매트|카본매트|탄소매트
    냉장고|냉동고 세탁기|워시타워 건조기
    의류관리기|스타일러|에어드레서 청소기 로봇청소기 음식물처리기 식기세척기 정수기 제빙기 비데
    다리미 전자레인지 에어프라이어|오븐 밥솥 전기레인지 커피머신 블렌더|믹서기|착즙기
    전기포트|커피포트 토스터|토스터기 멀티쿠커|라면조리기 안마기|마사지기|마사지건
    워치페이스|watchface|samwatch 소프트웨어|라이센스|라이선스|플러그인|windows11|윈도우11|vpn
    에어건 넥쿨러
  `,
  modifierKinds: `
    그래픽카드|지포스|라데온|rtx|geforce|radeon|9070xt|9060xt|5060ti|5070ti
    CPU|라이젠|ryzen|7800x3d|9800x3d 램|ram|ddr4|ddr5 SSD|nvme
    스마트폰|자급제|자급제폰|휴대폰|핸드폰
  `,
  hints: `
    무선 유선 유무선 블루투스 게이밍 usb hdmi wifi gb tb mah hz bldc oled qled ips fhd qhd uhd 4k
    argb rgb pwm atx gan c타입 맥세이프 고속충전 노이즈캔슬링 인버터 pc 충전식 디스플레이 파워 가전
    기가 mhz 데이터 통화 lcd 인덕션
  `,
  brands: `
    삼성|삼성전자|samsung LG|엘지|lg전자 애플|apple 소니|sony 샤오미|xiaomi 레노버|lenovo ASUS|에이수스|아수스
    MSI 기가바이트|gigabyte 애즈락|asrock 에이서|acer HP 델|dell 한성컴퓨터 마이크로소프트|microsoft 인텔|intel AMD
    엔비디아|nvidia 조텍|zotac|조탁 이엠텍|emtek 사파이어|sapphire 컬러풀|colorful 게인워드|gainward 팰릿|palit
    MANLI INNO3D XFX 파워컬러|powercolor SK하이닉스|하이닉스 마이크론|micron 크루셜|crucial 샌디스크|sandisk
    WD|웨스턴디지털|westerndigital 씨게이트|seagate|시게이트 키오시아|kioxia 렉사|lexar 지스킬|gskill
    커세어|corsair 안텍|antec 리안리|lianli NZXT 마이크로닉스 시소닉|seasonic 슈퍼플라워|superflower 잘만|zalman
    녹투아|noctua 써멀라이트|thermalright 딥쿨|deepcool 쿨러마스터|coolermaster 다크플래쉬|darkflash 3RSYS
    로지텍|logitech|로지텍코리아 레이저|razer 스틸시리즈|steelseries 앱코|abko AULA 키크론|keychron 펄사|pulsar
    VGN VXE 맥스틸 터틀비치 벤큐|benq 알파스캔 크로스오버 주연테크 TCL 하이센스|hisense 이스트라 카멜마운트
    앤커|anker 벨킨|belkin 베이스어스|baseus 유그린|ugreen 투키|toocki|토키 오리코|orico 벤션|vention 아트뮤
    신지모루 슈피겐|spigen 모란카노 ipTIME|아이피타임 티피링크|tplink 시놀로지|synology 아이뮤즈 올도큐브|alldocube
    보스|bose JBL 젠하이저|sennheiser 마샬|marshall 샥즈|shokz QCY 에디파이어|edifier 브리츠|britz
    크리에이티브|creative 캐논|canon 니콘|nikon 후지필름 DJI 고프로|gopro 인스타360|insta360 가민|garmin
    어메이즈핏|amazfit 엡손|epson 뱀부랩|bambulab 필립스|philips 파나소닉|panasonic 다이슨|dyson 드리미|dreame
    로보락|roborock 에코백스|ecovacs 나르왈 쿠쿠|cuckoo 쿠첸 신일 위닉스 미닉스 루메나 르젠 보랄 한경희 캐치웰
    스마트카라 쿠진아트 드롱기|delonghi 발뮤다 알피쿨|alpicool 프롬비 코웨이 에너자이저 듀라셀
    네스프레소|nespresso 돌체구스토 경동나비엔|나비엔 귀뚜라미 파세코
  `,
  productLines: `
    갤럭시|galaxy 갤럭시북 갤럭시탭 갤럭시워치 아이폰|iphone 아이패드|ipad 맥북|macbook 맥미니 에어팟|airpods
    애플워치 비스포크 오디세이 울트라기어 휘센 트롬 디오스 스탠바이미 미지아 사운드코어|soundcore 독거미
    씽크패드|thinkpad 샤오신
  `,
};
