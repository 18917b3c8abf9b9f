"""Word lists that tell a company or a ticker from the same word in its ordinary sense."""

from importlib.resources import files


def _split_words(text: str) -> frozenset[str]:
    return frozenset(text.split())


# English words that equal or resemble a ticker or a company name. Each needs context to match.
ORDINARY_WORDS = _split_words(files(__package__).joinpath("ordinary_words.txt").read_text("utf-8"))

# Company names of several tokens that are also ordinary phrases, as `build_name_key` spells them.
ORDINARY_PHRASES = _split_words("3m bestbuy checkpoint goldfields newyorktimes nextdecade")

# Expressions that contain a ticker or a company name but never refer to the company.
IDIOMS = _split_words(
    "applestoapples bigapple coinflip deadcat quantumcomputing spotprice sweetspot upsdowns"
)

# Abbreviations and market terms. They never name a company by themselves; "$RSI" and "Dow Inc." do.
ABBREVIATIONS = _split_words(
    """
    adr adx agi ai apac api arr asap ath atr bitcoin bps btc btw bullish cagr ceo cfo coo cpi cpu
    cto dca dcf djia dma doj dow dram ebit ema eod eps esg est et etf eth eu ev faq fcc fcf fda fed
    fomc fps ftc fx fy fyi gaap garp gdp glp gpu hbm idk ii iii imo ipo ira irs iv llm lng macd
    monday nasa nasdaq nav news nov nyc nyse obv omg opec otc pb pc pe peg ppi ps q2 qoq reit roa
    roe roi roic rsi sec sma spac ssd tldr ttm tv uk us usa usb usd vix vs vwap wtf wti xrp yoy ytd
    """
)

# In lower case these can be the subject of a question without being a ticker: "why did it drop".
GENERIC_SUBJECTS = _split_words(
    """
    a all any are bank bond chip coal corn fund gas gold he i it land life mine oil one she tech
    that they this time u we you
    """
)

# Trailing words that people leave out: "Palantir Technologies" is "Palantir".
NAME_DESCRIPTORS = _split_words(
    """
    airlines athletica automotive bancorp bancshares biosciences brands com communications
    enterprises entertainment financial global group holding holdings industries interactive
    international laboratories markets motor networks pharmaceuticals platforms reit semiconductor
    semiconductors software solutions systems technologies technology therapeutics us worldwide
    """
)

ALIASES_BY_SYMBOL = {
    "AMZN": ["amazon web services"],
    "AXP": ["amex"],
    "BAC": ["bofa"],
    "BMY": ["bristol myers"],
    "BRK.B": ["berkshire", "berkshire hathaway", "brk", "brkb"],
    "C": ["citi", "citibank"],
    "CEG": ["constellation"],
    "DAL": ["delta"],
    "DE": ["john deere"],
    "DIS": ["disney"],
    "GE": ["general electric"],
    "GOOGL": ["alphabet", "google"],
    "JNJ": ["j&j"],
    "JPM": ["chase", "chase bank"],
    "KO": ["coke"],
    "LLY": ["lilly"],
    "LUV": ["southwest"],
    "META": ["facebook", "meta"],
    "MSTR": ["microstrategy"],
    "ON": ["onsemi"],
    "PEP": ["pepsi"],
    "PG": ["p&g"],
    "RTX": ["raytheon"],
    "SCHW": ["schwab"],
    "SLB": ["schlumberger"],
    "SMCI": ["supermicro"],
    "SNAP": ["snapchat"],
    "SPCX": ["spacex"],
    "TSM": ["tsmc", "taiwan semiconductor"],
    "UNH": ["unitedhealthcare"],
    "XOM": ["exxon"],
}

# What people call a company whose usual name cannot be derived from its listed name.
COMMON_NAMES_BY_SYMBOL = {
    "ADP": "ADP",
    "AIG": "AIG",
    "AMD": "AMD",
    "CMG": "Chipotle",
    "DAL": "Delta",
    "DIS": "Disney",
    "HPE": "HPE",
    "JPM": "JPMorgan",
    "META": "Meta",
    "SO": "Southern Company",
    "SPCX": "SpaceX",
    "TSM": "TSMC",
    "UPS": "UPS",
}

# Search offers the fund that tracks an index. In a sentence, an index is not a company.
INDEX_NAMES_BY_SYMBOL = {
    "DIA": ["dow jones"],
    "IWM": ["russell 2000"],
    "QQQ": ["nasdaq 100"],
    "SPY": ["s&p 500"],
}
