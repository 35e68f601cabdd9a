// Metro serves an entry only from this directory, so debug builds reach dev/ through this file.
import '../dev/phone';
